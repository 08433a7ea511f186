/** The build setting that says where the server is. A debug build may leave it out. */
const serverUrl = (process.env.SYCEE_SERVER_URL?.trim() || 'http://localhost:8080').replace(
  /\/+$/,
  '',
);

function checkServerUrlForRelease() {
  if (URL.canParse(serverUrl) && /^https:\/\/[^\s@?#]+$/.test(serverUrl)) return;
  throw new Error(
    'A release build needs the HTTPS address of the server, as in SYCEE_SERVER_URL=https://wallet.example.com',
  );
}

module.exports = { serverUrl, checkServerUrlForRelease };
