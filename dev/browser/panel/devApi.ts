import axios from 'axios';
import type { Session } from '../../../src/stores/sessionStore';
import { getApiUrl } from '../previewOptions';

export interface TestLogin {
  email: string;
  displayName: string;
}

export interface DevState {
  logins: Record<string, TestLogin>;
  clockOffsetMs: number;
  outbox: { to: string; subject: string; text: string }[];
}

export async function fetchDevState(): Promise<DevState> {
  return (await axios.get<DevState>(`${getApiUrl()}/dev/state`)).data;
}

export async function createTestSession(login: TestLogin): Promise<Session> {
  return (await axios.post<Session>(`${getApiUrl()}/dev/sessions`, login)).data;
}

export async function setClockOffset(offsetMs: number): Promise<void> {
  await axios.put(`${getApiUrl()}/dev/clock`, { offsetMs });
}
