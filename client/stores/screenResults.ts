import type { Place } from "@/api/generated";

/** Returns a value from a picker screen, since navigation params cannot hold a callback. */
class ScreenResult<Value> {
  private resolve?: (value: Value | undefined) => void;

  waitForValue(): Promise<Value | undefined> {
    this.submitValue(undefined);
    return new Promise((resolve) => {
      this.resolve = resolve;
    });
  }

  /** `undefined` means that the user left the screen without choosing. */
  submitValue(value: Value | undefined): void {
    this.resolve?.(value);
    this.resolve = undefined;
  }
}

export const placeResult = new ScreenResult<Place>();
export const cameraResult = new ScreenResult<string>();
