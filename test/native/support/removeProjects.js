import { rmSync } from 'node:fs';

export default function removeProjects() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
}
