import type { Locale } from '@ovoo/core';

const LABELS = {
  ko: {
    signIn: '로그인',
    email: '이메일',
    password: '비밀번호',
    rejected: '이메일 또는 비밀번호가 올바르지 않습니다.',
  },
  mn: {
    signIn: 'Нэвтрэх',
    email: 'И-мэйл',
    password: 'Нууц үг',
    rejected: 'И-мэйл эсвэл нууц үг буруу байна.',
  },
};

/** The page contains no request data. Its form posts to the page's own URL. */
export function renderSignInPage(locale: Locale, { isRejected = false } = {}): string {
  const labels = LABELS[locale];
  return `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Ovoo · ${labels.signIn}</title>
<style>
  body { max-width: 24rem; margin: 3rem auto; padding: 0 1rem; font: 1rem system-ui; }
  form, label { display: grid; gap: 0.75rem; }
  input, button { min-height: 3rem; padding: 0 1rem; border: 1px solid #767676; border-radius: 0.75rem; font: inherit; }
  button { background: #1b1b1b; color: #fff; }
  [role='alert'] { color: #b3261e; }
</style>
<main>
  <h1>Ovoo</h1>
  <p lang="en">In-memory fake server</p>
  <form method="post">
    ${isRejected ? `<p role="alert">${labels.rejected}</p>` : ''}
    <label>${labels.email} <input name="email" type="email" autocomplete="username" required></label>
    <label>${labels.password} <input name="password" type="password" required></label>
    <button type="submit">${labels.signIn}</button>
  </form>
</main>
</html>`;
}
