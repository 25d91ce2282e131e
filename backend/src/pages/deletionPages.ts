import { html, type Html } from './html';
import type { Page } from './layout';
import type { PageTexts } from './texts';

// Forms and links point at the page's own address, which keeps the chosen language.

function alert(problem: string | undefined): Html | undefined {
  return problem ? html`<p class="problem" role="alert">${problem}</p>` : undefined;
}

export function askAddressPage({ deletion }: PageTexts, email = '', problem?: string): Page {
  return {
    title: deletion.title,
    content: html`
      <p>${deletion.lead}</p>
      <ul>
        ${deletion.effects.map((effect) => html`<li>${effect}</li>`)}
      </ul>
      <form method="post">
        <label for="email">${deletion.email}</label>
        <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
        ${alert(problem)}
        <button class="button">${deletion.sendCode}</button>
      </form>
    `,
  };
}

export function askCodePage({ deletion }: PageTexts, email: string, problem?: string): Page {
  return {
    title: deletion.confirmTitle,
    content: html`
      <p>${deletion.sentTo} <strong>${email}</strong>.</p>
      <form method="post">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${deletion.code}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
        ${alert(problem)}
        <button class="button danger">${deletion.confirm}</button>
      </form>
      <a class="button outlined" href="">${deletion.back}</a>
    `,
  };
}

export function deletedPage({ deletion }: PageTexts): Page {
  return { title: deletion.doneTitle, content: html`<p>${deletion.done}</p>` };
}

export function noAccountPage({ deletion }: PageTexts): Page {
  return {
    title: deletion.unknownTitle,
    content: html`
      <p>${deletion.unknown}</p>
      <a class="button outlined" href="">${deletion.tryAnother}</a>
    `,
  };
}
