import {
  accountRoutes,
  accountStatus,
  deleteAccountRequest,
  grant,
  refreshRequest,
  setSlotRequest,
  signInRequest,
  signUpRequest,
  tokens,
} from '@diary/protocol';
import { done, type App } from '../http/App';
import { idInPath, sourceOf } from '../http/requestFacts';
import type { Accounts } from './Accounts';
import type { Sessions } from './Sessions';

export function serveAccounts(app: App, accounts: Accounts, sessions: Sessions): void {
  app.post(accountRoutes.signUp, {
    config: { access: 'public' },
    schema: { summary: 'Create an account', body: signUpRequest, response: { 200: grant } },
    handler: (request) => accounts.signUp(request.body, sourceOf(request)),
  });

  app.post(accountRoutes.signIn, {
    config: { access: 'public' },
    schema: { summary: 'Sign in by proving a slot', body: signInRequest, response: { 200: grant } },
    handler: (request) => accounts.signIn(request.body, sourceOf(request)),
  });

  app.post(accountRoutes.refresh, {
    config: { access: 'public' },
    schema: { summary: 'Get new tokens', body: refreshRequest, response: { 200: tokens } },
    handler: ({ body }) => sessions.refresh(body.refreshToken),
  });

  app.post(accountRoutes.signOut, {
    config: { access: 'public' },
    schema: { summary: 'Sign this phone out', body: refreshRequest, response: done },
    handler: async ({ body }, reply) =>
      reply.code(204).send(await sessions.signOut(body.refreshToken)),
  });

  app.get(accountRoutes.account, {
    config: { access: 'signed-in' },
    schema: { summary: 'Describe the account', response: { 200: accountStatus } },
    handler: ({ caller }) => accounts.status(caller),
  });

  app.put(accountRoutes.slots, {
    config: { access: 'signed-in' },
    schema: { summary: 'Set a slot', body: setSlotRequest, response: done },
    handler: async ({ caller, body }, reply) =>
      reply.code(204).send(await accounts.setSlot(caller, body)),
  });

  app.delete(`${accountRoutes.devices}/:id`, {
    config: { access: 'signed-in' },
    schema: { summary: "Sign out one of the account's phones", response: done },
    handler: async (request, reply) =>
      reply.code(204).send(await sessions.signOutDevice(request.caller, idInPath(request))),
  });

  app.post(accountRoutes.deletion, {
    config: { access: 'signed-in' },
    schema: { summary: 'Delete the account', body: deleteAccountRequest, response: done },
    handler: async ({ caller, body }, reply) =>
      reply.code(204).send(await accounts.delete(caller, body.passwordProof)),
  });

  app.delete(accountRoutes.erasure, {
    config: { access: 'signed-in' },
    schema: { summary: "Cancel the operator's erasure", response: done },
    handler: async ({ caller }, reply) =>
      reply.code(204).send(await accounts.cancelErasure(caller)),
  });
}
