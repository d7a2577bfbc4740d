export interface SubmissionTotal {
  name: string;
  landedCount: number;
  concededCount: number;
}

export interface PartnerTotal {
  name: string;
  sessionCount: number;
}
