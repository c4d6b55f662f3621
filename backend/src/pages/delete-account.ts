import { DELETION_TERMS } from '@pickup/core/api/account';
import { login } from '@pickup/core/api/auth';
import { check } from '@pickup/core/api/problem';
import express, { type Response, type Router } from 'express';
import type { App } from '../context';
import { eraseAccount } from '../features/account/personal-data';
import { checkCredentials } from '../features/auth/email-accounts';
import { limitByAddress } from '../middleware/rate-limits';
import { html, sendPage } from '../public-page';
import { accepted, Refusal } from '../refusal';

const PATH = '/delete-account';

const FORM_STYLE = html`<style>
  form,
  label {
    display: grid;
    gap: 12px;
  }
  label {
    gap: 4px;
  }
  input {
    min-width: 0;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #736b60;
    border-radius: 8px;
    background: #0e0c0b;
    color: inherit;
    font-size: 16px;
  }
  [role='alert'] {
    color: #f2707a;
  }
</style>`;

function sendForm(response: Response, email = '', refusal?: Refusal): void {
  const body = html`${FORM_STYLE} ${DELETION_TERMS.map((line) => html`<p>${line}</p>`)}
    <form method="post" action="${PATH}">
      <label
        >Email <input name="email" type="email" autocomplete="email" value="${email}" required
      /></label>
      <label
        >Password <input name="password" type="password" autocomplete="current-password" required
      /></label>
      ${refusal && html`<p role="alert">${refusal.message}</p>`}
      <button class="button">Delete my account for good</button>
    </form>
    <p class="muted">
      If you sign in with Apple or Google, or forgot your password,
      <a href="/app/settings/delete">sign in from this browser</a> and delete the account there. You
      do not need to install anything.
    </p>`;
  sendPage(response, { title: 'Delete your account', body, status: refusal?.status });
}

export function raw(router: Router, app: App): void {
  router.get(PATH, (_request, response) => sendForm(response));
  router.post(
    PATH,
    limitByAddress(),
    express.urlencoded({ limit: '16kb' }),
    async (request, response) => {
      const typed: Record<string, unknown> = request.body ?? {};
      try {
        const { id } = await checkCredentials(app.db, accepted(check(login.body, typed)));
        await eraseAccount(app, id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return sendForm(response, String(typed.email ?? ''), error);
      }
      sendPage(response, {
        title: 'Your account is deleted',
        body: html`<p>Thanks for playing.</p>`,
      });
    },
  );
}
