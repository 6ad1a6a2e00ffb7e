export const DEV_PORTS = {
  server: 5001,
  smtp: 1025,
  sinkHttp: 8025,
  metro: 8081,
  preview: 8082,
} as const;
