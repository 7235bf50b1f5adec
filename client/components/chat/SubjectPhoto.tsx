import type { ReactElement } from "react";

import type { SubjectPublic } from "@/api/generated";
import { Photo } from "@/components/ui/Photo";
import type { IllustrationName } from "@/constants/illustrations";
import { radii } from "@/constants/theme";
import { getSubjectKind, type SubjectKind } from "@/lib/chat";

const PLACEHOLDERS: Record<SubjectKind, IllustrationName> = {
  item: "shoppingBags",
  service: "toolbox",
  ride: "map",
  order: "food",
};

interface SubjectPhotoProps {
  subject: SubjectPublic;
  size: number;
}

export function SubjectPhoto({ subject, size }: SubjectPhotoProps): ReactElement {
  return (
    <Photo
      url={subject.thumbnailUrl}
      placeholder={PLACEHOLDERS[getSubjectKind(subject)]}
      style={{ width: size, height: size, borderRadius: radii.field }}
    />
  );
}
