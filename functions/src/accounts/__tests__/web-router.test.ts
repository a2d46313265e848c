import { setUpTestBackend } from "@/test/support/backend";
import { requestApp } from "@/test/support/http-server";

import { createWebApp } from "../../create-web-app";

const backend = setUpTestBackend();

async function fetchText(
  path: string,
  headers: Record<string, string> = {},
): Promise<string> {
  const app = createWebApp(backend.services);
  return (await requestApp(app, path, { headers })).text();
}

test("the Apple association claims passkeys and invite links", async () => {
  const association = JSON.parse(
    await fetchText("/.well-known/apple-app-site-association"),
  );

  expect(association).toEqual({
    applinks: {
      details: [
        {
          appIDs: ["DEVTEAM123.br.com.notinha.app"],
          components: expect.arrayContaining([{ "/": "/list/*" }]),
        },
      ],
    },
    webcredentials: { apps: ["DEVTEAM123.br.com.notinha.app"] },
  });
});

test("the Android asset links claim passkeys and links", async () => {
  const assetLinks = JSON.parse(
    await fetchText("/.well-known/assetlinks.json"),
  );

  expect(assetLinks).toEqual([
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: "br.com.notinha.app",
        sha256_cert_fingerprints:
          backend.services.appIdentity.androidCertificateFingerprints,
      },
    },
  ]);
});

test.each([
  ["/privacy?lang=pt", "Política de privacidade"],
  ["/privacy?lang=en", "Privacy policy"],
  ["/terms?lang=pt", "Termos de uso"],
  ["/terms?lang=en", "Terms of use"],
])("%s is titled %s", async (path, title) => {
  expect(await fetchText(path)).toContain(`<h1>${title}</h1>`);
});

test("a page without lang follows the browser", async () => {
  expect(
    await fetchText("/terms", { "accept-language": "en-GB,en;q=0.9" }),
  ).toContain("Terms of use");
});

test("a page names the operator, escaped", async () => {
  backend.services.operator = {
    name: "Silva & Filhos",
    contactEmail: "oi@example.com",
  };

  expect(await fetchText("/privacy?lang=en")).toContain(
    "Silva &amp; Filhos is the controller",
  );
});
