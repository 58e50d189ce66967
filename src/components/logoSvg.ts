// Generated from assets/logo.svg by `npm run icons`.
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path id="egg" fill="#4A90C8" fill-rule="evenodd" d="M50 4C64.5 4 77 25.5 77 44Q77 49 75.8 52.8Q75.4 54 74.3 54.4Q50 63.6 25.7 54Q24.6 53.5 24.2 52.4Q23 48.5 23 44C23 25.5 35.5 4 50 4ZM35.95 39.05L44.45 47.55A3.6 3.6 0 0 0 49.7 47.38L64.7 30.38A3.6 3.6 0 0 0 59.3 25.62L46.84 39.74L41.05 33.95A3.6 3.6 0 0 0 35.95 39.05Z"/>
  <g stroke-width="2" stroke-linejoin="round">
    <path fill="#C9972F" stroke="#C9972F" d="M5 46C26 67 66 69 91 49.5C76 80 20 80 5 46Z"/>
    <path fill="#E2B659" stroke="#E2B659" d="M95 54C86 89 34 94 11 66C38 86 77 80 95 54Z"/>
    <path fill="#C9972F" stroke="#C9972F" d="M20 80.5C37 90 59 91.5 78 84C63 100 33 99 20 80.5Z"/>
  </g>
</svg>
`;
