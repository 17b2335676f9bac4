import { createTaskQueue } from './createTaskQueue';

it('starts a task after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  enqueueTask(async () => {
    await new Promise(resolve => setTimeout(resolve));
    finishedTasks.push('first');
  });
  await enqueueTask(() => finishedTasks.push('second'));

  expect(finishedTasks).toEqual(['first', 'second']);
});

it('runs the next task after one that rejects', async () => {
  const enqueueTask = createTaskQueue();

  enqueueTask(() => Promise.reject(new Error('Task failed')));

  expect(await enqueueTask(() => 'result')).toBe('result');
});
