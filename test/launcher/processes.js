import { execa } from 'execa';

async function liveProcesses() {
  const { stdout } = await execa({ lines: true })`ps -A -o pid= -o ppid= -o stat= -o args=`;
  return stdout
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parent, , ...args]) => ({
      pid: Number(pid),
      parent: Number(parent),
      command: args.join(' '),
    }));
}

export async function descendantsOf(rootPid) {
  const all = await liveProcesses();
  const below = (pid) =>
    all.filter(({ parent }) => parent === pid).flatMap((child) => [child, ...below(child.pid)]);
  return below(rootPid);
}

export async function stillRunning(processes) {
  const pids = (await liveProcesses()).map(({ pid }) => pid);
  return processes.filter(({ pid }) => pids.includes(pid));
}
