import type { ColorScheme } from '../../constants/theme';
import type { Point } from '../../models/geo';

/** Hands something over to the operating system or to another app. */
export interface SystemService {
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  openDirections(destination: Point): Promise<void>;
  /** Sets the scheme of the pickers, menus and sheets that the system draws inside the app. */
  setAppearance(appearance: ColorScheme | 'system'): void;
}
