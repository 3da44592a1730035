import { spawn } from 'node:child_process';
import { Builder, By, until } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { preview } from 'vite';

const PATIENCE_MS = 30_000;
const SCREEN = 'ion-router-outlet > .ion-page:not(.ion-page-hidden, .ion-page-invisible)';

/** Serves a build, and drives WebKitGTK's MiniBrowser through WebDriver. */
export async function startWebKit(outDir = 'www') {
  const [appPort, driverPort] = [await findFreePort(), await findFreePort()];
  const server = await preview({ build: { outDir }, preview: { port: appPort } });
  const process = spawn('WebKitWebDriver', [`--port=${driverPort}`], { stdio: 'ignore' });
  const driverUrl = `http://127.0.0.1:${driverPort}`;
  await waitForServer(driverUrl, PATIENCE_MS);
  const driver = await new Builder()
    .usingServer(driverUrl)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();

  const find = (selector) => driver.wait(until.elementLocated(By.css(selector)), PATIENCE_MS);
  return {
    driver,
    find,
    goto: (path) => driver.get(`http://localhost:${appPort}${path}`),
    onScreen: (selector) => find(`${SCREEN} ${selector}`),
    /** Gives the first result of a function in the page that is not empty. */
    waitFor: (read) => driver.wait(() => driver.executeScript(read), PATIENCE_MS),
    async stop() {
      await driver.quit().finally(() => process.kill());
      await server.close();
    },
  };
}
