import { withContext } from '../operator/actions.mjs';

export function registerCommands(program) {
  program
    .command('set-media-url')
    .description('Set the base URL of the media store, under which players may store media URLs')
    .argument('<baseUrl>', 'such as https://media.example.com/files')
    .action(
      withContext(async (context, baseUrl) => {
        const { setMediaBaseUrl } = await import('../../functions/src/feed/mediaBaseUrl.js');
        await setMediaBaseUrl(context, baseUrl);
        console.log(`Updated: baseUrl=${baseUrl}`);
      }),
    );
}
