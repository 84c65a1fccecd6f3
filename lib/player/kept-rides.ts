import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Workout } from '@/contract/workouts';
import type { Progress } from '@/domain/player/progress';
import type { Feel } from '@/domain/ride/feel';

/** The keys name no rider, so that signing out leaves them for that rider's return. */
const RIDE_KEY = /^ride:[\w-]+$/;
/** Tells this browser tab from another. */
export const THIS_TAB = Math.random();

/** Less is a false start, which shouldn't use up the day's workout. */
const SHORTEST_RIDE_SEC = 60;
/** Any later, the rest would be another ride. */
const RESUMABLE_SEC = 6 * 3600;

export const STORAGE_FULL = "This device's storage is full. Keep the app open until the ride is sent.";

/** A ride from the player, which the device keeps until the server has it. Its samples are stored beside it. */
export interface KeptRide extends Progress {
  id: string;
  riderId: string;
  /** As it was at the start, whatever becomes of the plan. */
  workout: Workout;
  /** The latest sample's Unix second. */
  endTime: number;
  utcOffsetSec: number;
  isIndoor: boolean;
  isFinished: boolean;
  /** False if storage has refused part of it, which then lasts only while the app stays open. */
  isStored: boolean;
  feel: Feel | null;
  /** Why the server won't take it. */
  refusal: string | null;
  /** The tab that last wrote it. */
  tab: number;
}

export const useKeptRideStore = create<{ rides: KeptRide[] }>(() => ({ rides: [] }));

export function rideKey(id: string): string {
  return `ride:${id}`;
}

export function keptRide(id: string): KeptRide | undefined {
  return useKeptRideStore.getState().rides.find((ride) => ride.id === id);
}

export function isWorthSaving({ riddenSec }: Progress): boolean {
  return riddenSec >= SHORTEST_RIDE_SEC;
}

export function isResumable({ isFinished, endTime }: KeptRide): boolean {
  return !isFinished && Date.now() / 1000 - endTime <= RESUMABLE_SEC;
}

export function newRide(riderId: string, workout: Workout): KeptRide {
  return {
    id: randomUUID(),
    riderId,
    workout,
    stepSecs: workout.steps.map(({ sec }) => sec),
    riddenSec: 0,
    intensityPct: 100,
    endTime: 0,
    utcOffsetSec: -60 * new Date().getTimezoneOffset(),
    isIndoor: false,
    isFinished: false,
    isStored: true,
    feel: null,
    refusal: null,
    tab: THIS_TAB,
  };
}

/** Rides whose latest state has yet to reach storage, which may be full. */
const unstored = new Map<string, KeptRide>();

export async function restoreRides(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => RIDE_KEY.test(key));
  const stored = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const rides: KeptRide[] = stored.flatMap((json) => (json ? JSON.parse(json) : []));
  useKeptRideStore.setState({
    rides: [...rides.filter(({ id }) => !unstored.has(id)), ...unstored.values()],
  });
}

function show(ride: KeptRide): void {
  unstored.set(ride.id, ride);
  useKeptRideStore.setState(({ rides }) => ({ rides: [...rides.filter(({ id }) => id !== ride.id), ride] }));
}

export async function keepRide(changed: KeptRide): Promise<void> {
  const ride = { ...changed, tab: THIS_TAB };
  const isLatest = (): boolean => unstored.get(ride.id) === ride;
  show(ride);
  try {
    await AsyncStorage.setItem(rideKey(ride.id), JSON.stringify(ride));
    if (isLatest()) unstored.delete(ride.id);
  } catch {
    if (isLatest()) show({ ...ride, isStored: false });
  }
}

export async function forgetRide(id: string): Promise<void> {
  unstored.delete(id);
  useKeptRideStore.setState(({ rides }) => ({ rides: rides.filter((ride) => ride.id !== id) }));
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(rideKey(id)));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function forgetRidesOf(riderId: string): Promise<void> {
  const own = useKeptRideStore.getState().rides.filter((ride) => ride.riderId === riderId);
  await Promise.all(own.map(({ id }) => forgetRide(id)));
}
