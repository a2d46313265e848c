import { noop } from "es-toolkit";
import { z } from "zod";

import { setUpTestBackend } from "@/test/support/backend";

import { defineCollection } from "../collection";
import { addJob, createResumeTask, jobStateSchema, runJob } from "../jobs";

const backend = setUpTestBackend();
const getQueue = defineCollection(
  "readingJobs",
  jobStateSchema.extend({ task: z.string() }),
);

function addTestJob(task = "task", delayMs?: number) {
  return backend.services.firestore.runTransaction(async (transaction) =>
    addJob(backend.services, transaction, getQueue, task, delayMs),
  );
}

/** Delivers a trigger for each job that exists now. */
async function triggerJobs(runTask) {
  for (const { id } of await getQueue(
    backend.services.firestore,
  ).listDocuments())
    await runJob(backend.services, getQueue, id, runTask).catch(noop);
}

function runMaintenanceAt(time: string) {
  backend.setTime(`2027-03-20T${time}:00-03:00`);
  return createResumeTask(getQueue)(backend.services);
}

async function startStalledWorker(jobId: string) {
  await new Promise((resolve) => {
    void runJob(
      backend.services,
      getQueue,
      jobId,
      () => new Promise(() => resolve(null)),
    );
  });
}

const createFailingTask = () =>
  jest.fn().mockRejectedValue(new Error("The task failed"));

test("a finished job is deleted", async () => {
  await addTestJob();

  await triggerJobs(jest.fn());

  expect(await getQueue(backend.services.firestore).listDocuments()).toEqual(
    [],
  );
});

test("two workers that receive one job at once run it once", async () => {
  await addTestJob();
  const runTask = jest.fn();

  await Promise.all([triggerJobs(runTask), triggerJobs(runTask)]);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("a failing job is retried three times without maintenance", async () => {
  await addTestJob();
  const runTask = createFailingTask();

  for (let round = 0; round < 6; round++) await triggerJobs(runTask);

  expect(runTask).toHaveBeenCalledTimes(4);
});

test("maintenance restarts a job that keeps failing after a delay", async () => {
  await addTestJob();
  for (let round = 0; round < 4; round++)
    await triggerJobs(createFailingTask());
  const runTask = jest.fn();

  await runMaintenanceAt("12:12");
  await triggerJobs(runTask);

  expect(runTask.mock.calls).toEqual([["task", 5]]);
});

test("maintenance leaves a job alone while its worker can still be running", async () => {
  await startStalledWorker(await addTestJob());
  const runTask = jest.fn();

  await runMaintenanceAt("12:05");
  await triggerJobs(runTask);

  expect(runTask).not.toHaveBeenCalled();
});

test("maintenance restarts a job whose worker was stopped", async () => {
  await startStalledWorker(await addTestJob());
  const runTask = jest.fn();

  await runMaintenanceAt("12:06");
  await triggerJobs(runTask);

  expect(runTask.mock.calls).toEqual([["task", 2]]);
});

test("maintenance creates a new document, and so a trigger, for a job whose trigger was lost", async () => {
  const jobId = await addTestJob();

  await runMaintenanceAt("12:06");

  const references = await getQueue(backend.services.firestore).listDocuments();
  expect(references.map(({ id }) => id === jobId)).toEqual([false]);
});

test("a delayed job does not run before its time", async () => {
  await addTestJob("task", 600_000);
  const runTask = jest.fn();

  await runMaintenanceAt("12:09");
  await triggerJobs(runTask);

  expect(runTask).not.toHaveBeenCalled();
});
