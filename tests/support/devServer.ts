import { spawn } from "node:child_process";
import { once } from "node:events";
import { Agent } from "node:http";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { type AxiosInstance, create as createHttpClient } from "axios";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");

export const LOGIN_PHONES = {
  customer: "+923000000001",
  bikeDriver: "+923000000002",
  carDriver: "+923000000003",
  vendor: "+923000000004",
  admin: "+923000000005",
};

export interface TestUser {
  phone: string;
  token: string;
  /** Calls the API as this user. */
  http: AxiosInstance;
}

export interface DevServerOptions {
  /** Runs the Celery worker and beat. Without them, `runTasks` runs the periodic tasks. */
  hasWorker?: boolean;
  hasSimulator?: boolean;
  hasSampleData?: boolean;
}

/** The real server's dev entry on a temporary database with the test logins. */
export class DevServer {
  url = "";
  private process?: ReturnType<typeof spawn>;
  private userCount = 0;

  async start({ hasWorker, hasSimulator, hasSampleData }: DevServerOptions = {}) {
    const port = await findFreePort();
    this.url = `http://127.0.0.1:${port}`;
    const photoDirectory = process.env.PHOTO_DIRECTORY;
    const flags = [
      hasWorker ? "--worker" : "--no-worker",
      hasSimulator ? "--simulator" : "--no-simulator",
      hasSampleData ? "--sample-data" : "--no-sample-data",
      ...(photoDirectory ? ["--photo-directory", path.resolve(photoDirectory)] : []),
    ];
    this.process = spawn(
      "poetry",
      ["run", "python", "-m", "dev", "isolated", `${port}`, ...flags],
      {
        cwd: SERVER_DIRECTORY,
        stdio: ["ignore", "ignore", "inherit"],
      },
    );
    while (
      !(await this.createClient()
        .get("/health")
        .catch(() => false))
    ) {
      if (this.process.exitCode !== null) throw new Error("the dev server exited during start-up");
      await sleep(200);
    }
  }

  async stop() {
    if (this.process?.kill()) await once(this.process, "exit");
  }

  async signIn(phone: string, name?: string): Promise<TestUser> {
    const { token } = (await this.createClient().post("/dev/sessions", { phone, name })).data;
    return { phone, token, http: this.createClient({ Authorization: `Bearer ${token}` }) };
  }

  createUser(name = "Zarmina Gul") {
    return this.signIn(`+92399${String(++this.userCount).padStart(7, "0")}`, name);
  }

  async getLastCode(phone: string): Promise<string> {
    return (await this.createClient().get("/dev/last-code", { params: { phone } })).data.code;
  }

  async runTasks({ afterSeconds = 0 } = {}) {
    const at = new Date(Date.now() + afterSeconds * 1000);
    await this.createClient().post("/dev/task-runs", { at });
  }

  private createClient(headers = {}) {
    return createHttpClient({
      baseURL: this.url,
      headers,
      adapter: "http",
      httpAgent: new Agent({ keepAlive: false }),
    });
  }
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}
