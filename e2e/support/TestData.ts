import {
  createAccount,
  createApi,
  type Account,
  type Backend,
  type Profile,
} from '../../dev/backend/accounts';
import { backdatePost } from '../../dev/backend/backdatePost';
import { runSql } from '../../dev/backend/postgres';
import { getTimeHoursAgo } from '../../dev/demo/calendar';
import { testLogins } from '../../dev/demo/people';
import { renderPicture, type PictureName } from '../../dev/demo/pictures';
import { renderPdf } from '../../dev/demo/renderPdf';
import type {
  AttachmentInput,
  BelfryApi,
  DirectoryEntry,
  DirectoryEntryInput,
  NewsImageInput,
  NewsInput,
  NewsItem,
  Post,
  PostInput,
  Role,
} from '../../src/services/api/generated';
import { createUniqueName } from './testRun';

interface PostOptions extends Partial<PostInput> {
  /** The resident test login by default. */
  author?: Account;
  ageHours?: number;
}

interface EntryOptions extends Partial<DirectoryEntryInput> {
  categoryKey?: string;
}

/** Arranges a test's data on its server. Builders fill in whatever the test does not name. */
export class TestData {
  /** Acts as a signed-out reader. */
  readonly publicApi: BelfryApi;
  private readonly accounts: Partial<Record<Role, Promise<Account>>> = {};

  constructor(private readonly backend: Backend) {
    this.publicApi = createApi(backend);
  }

  /** The test login of `role`, which in the demo has posts of its own. */
  getAccount(role: Role): Promise<Account> {
    return (this.accounts[role] ??= createAccount(this.backend, testLogins[role]));
  }

  createAccount(profile: Partial<Profile> = {}): Promise<Account> {
    const email = `${createUniqueName()}@example.org`;
    return createAccount(this.backend, {
      email,
      displayName: 'Sam Berg',
      role: 'resident',
      ...profile,
    });
  }

  async createNewsImage(
    description: string,
    name: PictureName = 'market',
  ): Promise<NewsImageInput> {
    const { api } = await this.getAccount('editor');
    const { data } = await api.uploadMedia({ body: { file: await renderPicture(name) } });
    return { id: data.id, description };
  }

  async createAttachment(name: string): Promise<AttachmentInput> {
    const { api } = await this.getAccount('editor');
    const file = await renderPdf({ title: name, introduction: '', rows: [['Item 1', 'Budget']] });
    const { data } = await api.uploadAttachment({ body: { file } });
    return { id: data.id, name };
  }

  async createNews(input: Partial<NewsInput> = {}): Promise<NewsItem> {
    const { api } = await this.getAccount('editor');
    const defaults = {
      title: 'Council meeting',
      body: 'All are welcome.',
      status: 'published',
    } as const;
    return (await api.createNews({ body: { ...defaults, ...input } })).data;
  }

  async createPost({ author, ageHours, ...input }: PostOptions = {}): Promise<Post> {
    const { api } = author ?? (await this.getAccount('resident'));
    const mediaId = input.mediaId ?? (await uploadSmallPicture(api));
    const body = { category: 'help', text: 'Ladder to lend', ...input, mediaId } as const;
    const { data: post } = await api.createPost({ body });
    if (ageHours === undefined) {
      return post;
    }
    const createdAt = getTimeHoursAgo(ageHours);
    await backdatePost(this.backend.environment.DATABASE_URL, post.id, createdAt);
    return { ...post, createdAt };
  }

  async createEntry({
    categoryKey = 'shopping',
    ...input
  }: EntryOptions = {}): Promise<DirectoryEntry> {
    const { api } = await this.getAccount('maintainer');
    const { data: categories } = await api.listCategories();
    const category = categories.items.find(({ key }) => key === categoryKey);
    if (!category) {
      throw new Error(`No category has the key ${categoryKey}`);
    }
    const body = { name: 'Bakery Sun', categoryId: category.id, ...input };
    return (await api.createEntry({ body })).data;
  }

  runSql<Row extends object>(statement: string, parameters?: unknown[]): Promise<Row[]> {
    return runSql<Row>(this.backend.environment.DATABASE_URL, statement, parameters);
  }
}

/** The server converts a small picture in a fraction of the time of a full-size one. */
async function uploadSmallPicture(api: BelfryApi): Promise<string> {
  const file = await renderPicture('pothole', 300);
  return (await api.uploadMedia({ body: { file } })).data.id;
}
