const createFakePeriodicTask = () => {
  const task = {
    isScheduled: false,
    runTask: null,
    defineTask: (runTask) => void (task.runTask = runTask),
    setScheduled: async (isScheduled) => void (task.isScheduled = isScheduled),
  }
  return task
}

export const createNoticesFakes = () => ({
  noticeTask: createFakePeriodicTask(),
  printer: { printDocument: jest.fn(async () => undefined), shareAsPdf: jest.fn(async () => undefined) },
})
