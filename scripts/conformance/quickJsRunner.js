/* global std */
// Runs in `qjs --std` after the Wear OS bundle: one event a line in, one output a line out.
for (let line = std.in.getline(); line !== null; line = std.in.getline()) {
  std.out.puts(`${globalThis.dispatchWatchEvent(line)}\n`);
}
