import { createStore, type StoreApi } from 'zustand'
import * as DeadlineRepository from '@/database/DeadlineRepository'
import { toCalendarDate } from '@/domain/dates/calendarDate'
import type { Deadline, DeadlineDetails } from '@/domain/deadlines/deadline'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface DeadlineState {
  /** Of every vehicle, done ones included, with the earliest due date first. */
  deadlines: Deadline[]
  loadDeadlines(): Promise<void>
  /** Updates the deadline `id`, or adds one without it. Resolves to the id. */
  saveDeadline(details: DeadlineDetails, id?: string): Promise<string>
  setDeadlineDone(id: string, isDone: boolean): Promise<void>
  deleteDeadline(id: string): Promise<void>
}

export type DeadlineStore = StoreApi<DeadlineState>

export const createDeadlineStore = ({ database, clock, createId }: StoreDependencies): DeadlineStore =>
  createStore((set, get) => ({
    deadlines: [],

    loadDeadlines: async () => set({ deadlines: await DeadlineRepository.listDeadlines(database) }),

    saveDeadline: async (details, id = createId()) => {
      await DeadlineRepository.saveDeadline(database, id, details, toCalendarDate(clock.getNow()))
      await get().loadDeadlines()
      return id
    },

    setDeadlineDone: async (id, isDone) => {
      await DeadlineRepository.setDeadlineDone(database, id, isDone)
      await get().loadDeadlines()
    },

    deleteDeadline: async (id) => {
      await DeadlineRepository.deleteDeadline(database, id)
      await get().loadDeadlines()
    },
  }))
