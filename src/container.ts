import type { PlatformAdapters } from './platform/PlatformAdapters';
import type { PushGateway } from './services/push/PushGateway';
import { createBoard, type Board } from './stores/board/createBoard';
import { createCompose, type Compose } from './stores/compose/createCompose';
import { createCore, type Core, type CoreOptions } from './stores/createCore';
import { createRuntime, type Runtime } from './stores/createRuntime';
import { createDirectory, type Directory } from './stores/directory/createDirectory';
import { createWaste, type Waste } from './stores/directory/createWaste';
import { createManage, type Manage } from './stores/manage/createManage';
import { createPortalEditing, type PortalEditing } from './stores/manage/createPortalEditing';
import { createNews, type News } from './stores/news/createNews';
import {
  createNotifications,
  type Notifications,
} from './stores/notifications/createNotifications';
import { createProfile, type Profile } from './stores/profile/createProfile';

export interface ContainerOptions extends CoreOptions {
  /** Replaces the gateway that talks to the app's own server. */
  pushGateway?: PushGateway;
}

/** Every store and service of the app. Screens and background tasks share one container. */
export interface Container extends Core, Runtime {
  news: News;
  board: Board;
  compose: Compose;
  directory: Directory;
  waste: Waste;
  notifications: Notifications;
  profile: Profile;
  manage: Manage;
  portalEditing: PortalEditing;
}

export function createContainer(adapters: PlatformAdapters, options: ContainerOptions): Container {
  const core = createCore(adapters, options);
  const news = createNews(core);
  const board = createBoard(core);
  const compose = createCompose(core, board);
  const directory = createDirectory(core);
  const waste = createWaste(core);
  const notifications = createNotifications(core, { news, waste }, options.pushGateway);
  const profile = createProfile(core, board, notifications);
  const manage = createManage(core, news, board);
  const portalEditing = createPortalEditing(core, { directory, waste, summary: manage.summary });

  return {
    ...core,
    ...createRuntime(core),
    news,
    board,
    compose,
    notifications,
    profile,
    directory,
    waste,
    manage,
    portalEditing,
  };
}
