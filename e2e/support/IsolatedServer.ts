import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { DATABASE_URL, PREVIEW_PORT } from './environment';

const PORT = PREVIEW_PORT + 1;
const DATABASE_NAME = `mossrose_test_e2e_${PORT}`;
const UV_RUN_ARGUMENTS = ['run', '--no-sync', '--directory', 'server'];

/** An API with its own database and files, which a test can stop without affecting the others. */
export class IsolatedServer {
  readonly url = `http://127.0.0.1:${PORT}`;
  private readonly databaseUrl: string;
  private readonly mediaDirectory: string;
  private readonly mediaBackupDirectory: string;
  private readonly dumpPath: string;
  private apiProcess: ChildProcess | undefined;
  private readonly secrets = {
    JWT_SECRET: randomBytes(32).toString('base64'),
    ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
  };

  constructor(dataDirectory: string) {
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = DATABASE_NAME;
    this.databaseUrl = databaseUrl.href;
    this.mediaDirectory = path.join(dataDirectory, 'media');
    this.mediaBackupDirectory = path.join(dataDirectory, 'media-backup');
    this.dumpPath = path.join(dataDirectory, 'database.dump');
  }

  async createStorage() {
    await mkdir(this.mediaDirectory, { recursive: true });
    await this.recreateDatabase();
    await this.runCommand('uv', ...UV_RUN_ARGUMENTS, 'mossrose', 'migrate');
  }

  async startApi() {
    const command = ['uvicorn', 'dev.app:create_dev_app', '--factory', `--port=${PORT}`];
    this.apiProcess = spawn('uv', [...UV_RUN_ARGUMENTS, ...command, '--log-level=warning'], {
      env: this.buildEnvironment(),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await expect(() => fetch(`${this.url}/health/live`)).toPass({ intervals: [250] });
  }

  async stopApi() {
    if (this.apiProcess?.kill()) await once(this.apiProcess, 'exit');
  }

  async createBackup() {
    await this.runCommand(
      'pg_dump',
      '--format=custom',
      `--file=${this.dumpPath}`,
      this.databaseUrl,
    );
    await cp(this.mediaDirectory, this.mediaBackupDirectory, { recursive: true });
  }

  /** The operator's restore procedure. */
  async restoreBackup() {
    await this.stopApi();
    await this.recreateDatabase();
    await this.runCommand('pg_restore', `--dbname=${this.databaseUrl}`, this.dumpPath);
    await rm(this.mediaDirectory, { recursive: true });
    await cp(this.mediaBackupDirectory, this.mediaDirectory, { recursive: true });
    await this.runCommand('uv', ...UV_RUN_ARGUMENTS, 'mossrose', 'reset-sync-epoch');
    await this.startApi();
  }

  async dropDatabase() {
    await this.runSql(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
  }

  private async recreateDatabase() {
    await this.dropDatabase();
    await this.runSql(`CREATE DATABASE ${DATABASE_NAME}`);
  }

  private runSql(statement: string) {
    return this.runCommand('psql', `--command=${statement}`, DATABASE_URL);
  }

  private runCommand(program: string, ...commandArguments: string[]) {
    return promisify(execFile)(program, commandArguments, { env: this.buildEnvironment() });
  }

  private buildEnvironment() {
    return {
      REDIS_URL: 'redis://localhost:6379/0',
      ...process.env,
      ...this.secrets,
      CONTACT_EMAIL: 'hello@mossrose.test',
      DATABASE_URL: this.databaseUrl,
      MEDIA_DIRECTORY: this.mediaDirectory,
      REDIS_NAMESPACE: DATABASE_NAME,
    };
  }
}
