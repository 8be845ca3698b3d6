export const PROJECT_ID = 'demo-marchante';

const BASE_PORTS = {
  metro: 8081,
  firestore: 8080,
  firestoreWebsocket: 9150,
  auth: 9099,
  functions: 5001,
  providers: 5055,
  hub: 4400,
  logging: 4510,
  eventarc: 9270,
  tasks: 9480,
};
export type Ports = typeof BASE_PORTS;

/** Tests shift every port, so that they can run beside `npm run dev`. */
export function getPorts(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export const getPortsBesideMetro = (metroPort: number) => getPorts(metroPort - BASE_PORTS.metro);

export const getTestPorts = () => getPorts(Number(process.env.TEST_PORT_OFFSET ?? 1000));

export const getFunctionsUrl = (host: string, ports: Ports) =>
  `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
