import type { FastifyInstance } from 'fastify';

/** Repeats `runTask` until `server` closes. A failure, such as a full disk, is logged and does not end the process. */
export function scheduleTask(server: FastifyInstance, intervalMs: number, runTask: () => void): void {
    const timer = setInterval(() => {
        try {
            runTask();
        } catch (error) {
            server.log.error({ err: error }, 'A scheduled task failed');
        }
    }, intervalMs);
    server.addHook('onClose', async () => clearInterval(timer));
}
