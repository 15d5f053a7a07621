/* Nearish's design tokens and the console's own components. django-unfold styles the frame. */

:root {
  --background: #f4f4fb;
  --surface: #ffffff;
  --surface-raised: #ebebf8;
  --text: #15162e;
  --text-secondary: #585c80;
  --primary: #5b47e6;
  --on-primary: #ffffff;
  --primary-text: #4f3bd6;
  --success: #08744f;
  --warning: #8a5a00;
  --danger-text: #be1a3c;
  --border: color-mix(in srgb, var(--primary-text) 16%, transparent);
}

:root.dark {
  color-scheme: dark;
  --background: #090a1b;
  --surface: #13152c;
  --surface-raised: #1d2040;
  --text: #f5f5ff;
  --text-secondary: #a9add3;
  --primary: #6552f0;
  --primary-text: #b3a8ff;
  --success: #4adea8;
  --warning: #fbc552;
  --danger-text: #ff8a9b;
}

/* Layout */

#main,
.sign-in {
  background: var(--background);
  color: var(--text);
}
#main :focus-visible,
.sign-in :focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}
.card.stack {
  gap: 12px;
}
.card h2 {
  font-size: 16px;
  font-weight: 700;
}
.empty {
  padding: 64px 24px;
  color: var(--text-secondary);
  font-size: 16px;
  text-align: center;
}
.review,
.verification {
  display: grid;
  gap: 16px;
}
.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
}
.sign-in .card {
  gap: 16px;
  width: min(420px, 100%);
  padding: 32px;
}

@media (min-width: 1024px) {
  .review {
    grid-template-columns: minmax(0, 1fr) 400px;
    align-items: start;
  }
  .verification {
    grid-template-columns: 340px minmax(0, 1fr);
  }
}

/* Text */

.card .page-title {
  font-size: 28px;
  font-weight: 800;
  line-height: 34px;
}
.name {
  font-size: 20px;
  font-weight: 700;
}
.muted {
  color: var(--text-secondary);
}
.small {
  font-size: 12px;
  line-height: 16px;
}
.prose-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.prose-text.large {
  font-size: 16px;
  line-height: 24px;
}
.link,
.case-id {
  color: var(--primary-text);
  font-weight: 600;
}
.link:hover,
.case-id:hover {
  text-decoration: underline;
}
.case-id,
time {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.errorlist,
.error {
  color: var(--danger-text);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 14%, transparent);
}

.tag {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  vertical-align: middle;
  white-space: nowrap;
}
.tag-threat,
.tag-underage,
.tag-ban,
.tag-banned,
.tag-suspend,
.tag-ineligible {
  color: var(--danger-text);
}
.tag-count,
.tag-warn,
.tag-remove_photo,
.tag-reject_verification {
  color: var(--warning);
}
.tag-reviewing,
.tag-take {
  color: var(--primary-text);
}
.tag-actioned,
.tag-active,
.tag-resolve,
.tag-reinstate,
.tag-approve_verification {
  color: var(--success);
}

/* Controls */

.button {
  min-height: 44px;
  padding: 0 24px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface-raised);
  color: var(--text);
  cursor: pointer;
  font-weight: 700;
  white-space: nowrap;
}
.button:hover {
  filter: brightness(1.08);
}
.button:active {
  opacity: 0.8;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--danger-text);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field label {
  font-weight: 600;
}
.field input,
.field textarea,
.toolbar input {
  width: 100%;
  min-height: 44px;
  padding: 10px 16px;
  border: 1px solid color-mix(in srgb, var(--text-secondary) 50%, transparent);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
}
.toolbar {
  display: flex;
  gap: 8px;
  max-width: 560px;
}
.toolbar input {
  border-radius: 999px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 24px;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.chips a {
  padding: 7px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  font-weight: 500;
}
.chips a:hover {
  background: var(--surface-raised);
}
.chips a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

legend {
  margin-bottom: 12px;
}
.options {
  display: grid;
  gap: 4px;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  cursor: pointer;
}
.option > span {
  display: grid;
}
.option:has(:checked) {
  border-color: var(--primary-text);
  background: var(--border);
}
.option input,
.photo-choice input {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
form:not(:has([value='warn']:checked)) .member_message {
  display: none;
}

/* Lists */

/* The chips replace the header's "Show all" link, and the footer has the count. */
#header-inner h1 > span:has(> a[href='?']) {
  display: none;
}
#result_list tbody th a {
  color: var(--primary-text);
  font-weight: 600;
}
#result_list tbody {
  background: var(--surface);
}
#result_list tbody :is(td, th) {
  color: var(--text);
}
.excerpt {
  display: block;
  overflow: hidden;
  max-width: 22vw;
  color: var(--text-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.entries {
  overflow-y: auto;
  max-height: 420px;
}
.entries li {
  display: grid;
  gap: 4px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

/* Evidence */

.images {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.images img {
  max-width: 100%;
  height: 144px;
  border: 1px solid var(--border);
  border-radius: 16px;
  object-fit: contain;
}
.images.screenshots img {
  min-width: 120px;
  height: 280px;
  object-fit: cover;
  object-position: top;
}
.images.large {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
}
.images.large img {
  height: auto;
  max-height: 320px;
}
.selfie-large {
  width: 100%;
  max-height: 380px;
  border-radius: 16px;
  object-fit: contain;
}
.photo-choice {
  position: relative;
  cursor: pointer;
}
.photo-choice input {
  position: absolute;
  top: 8px;
  left: 8px;
}
.photo-choice:has(:checked) img {
  outline: 3px solid var(--danger-text);
}
.comparison {
  display: flex;
  gap: 8px;
}
.comparison img {
  width: 72px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}
.comparison .selfie {
  margin-right: 16px;
  outline: 2px solid var(--primary-text);
}

/* The reversed column starts scrolled to the newest message. */
.transcript {
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
  max-height: 560px;
}
.transcript li {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  margin-bottom: 8px;
}
.transcript .from-reporter {
  align-items: flex-end;
}
.bubble {
  max-width: 72%;
  padding: 8px 16px;
  border-radius: 20px;
  background: var(--surface-raised);
}
.from-reporter .bubble {
  background: var(--primary);
  color: var(--on-primary);
}
