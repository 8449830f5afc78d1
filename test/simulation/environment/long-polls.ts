import { LONG_POLL_TIMEOUT_MS } from '@courier/domain/sync/protocol';

/**
 * The server holds a long poll on a real timer. The simulation holds it on the virtual clock
 * instead, and passes it on once the server would answer immediately.
 */
export class LongPolls {
  heldPolls = new Set();

  constructor(scheduler, server) {
    this.scheduler = scheduler;
    this.server = server;
  }

  async holdPoll(request, { onChange, onTimeout }) {
    const poll = { request, position: Number(request.path.split('_').at(-1)), onChange };
    this.heldPolls.add(poll);
    this.scheduler.scheduleTask(LONG_POLL_TIMEOUT_MS, () => {
      if (this.heldPolls.delete(poll)) onTimeout();
    });
    await this.releaseChangedPolls();
  }

  async releaseChangedPolls() {
    const openPolls = [...this.heldPolls].filter(({ request }) => request.isAwaited());
    if (openPolls.length === 0) return;
    const heads = await this.server.selectRows('select * from "feedCounters"');
    for (const poll of openPolls) {
      const head = heads.find(({ branchId }) => branchId === poll.request.phone.branch.id);
      if (head.position <= poll.position) continue;
      this.heldPolls.delete(poll);
      this.scheduler.scheduleTask(0, poll.onChange);
    }
  }
}
