const {startPreviewServer} = require('./startPreviewServer');

const DEFAULT_PORT = 5198;

console.log('Building the preview. The first build takes a minute or two.');
startPreviewServer(Number(process.env.PORT ?? DEFAULT_PORT)).then(
  url => {
    console.log(`Resuscribe is running at ${url}`);
    process.send?.(url);
  },
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
