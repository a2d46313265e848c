export type StandInOptions = {
  /** Stand-ins keep their state in files here, because each function runs in its own process. */
  dataDirectory: string;
  smtpPort: number;
};
