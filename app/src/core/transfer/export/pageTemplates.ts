// Mustache escapes every value, and the page's policy allows no script and no network.

const style = `
:root { color-scheme: light dark; --ground: #F7F4EE; --card: #FFF; --line: #E4DFD4; --text: #1F2A28; --muted: #5A6763; --accent: #1F6B5E; --soft: #E1EEE9 }
@media (prefers-color-scheme: dark) { :root { --ground: #121917; --card: #1C2523; --line: #2C3835; --text: #ECEFEA; --muted: #A3B0AB; --accent: #7CCBB8; --soft: #203833 } }
body { max-width: 42rem; margin: auto; padding: 2rem 1rem; background: var(--ground); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2 { margin: 1.5rem 0 .5rem; font-family: Georgia, serif }
h3, p { margin: .25rem 0 }
a, summary { color: var(--accent) }
nav a { display: inline-block; padding: .5rem .75rem .5rem 0 }
article { margin: .75rem 0; padding: 1rem; border: 1px solid var(--line); border-radius: 18px; background: var(--card); content-visibility: auto; contain-intrinsic-size: auto 6rem }
video { display: block; width: 100%; height: 20rem; margin-top: .75rem; border-radius: 12px; background: #121917 }
.muted { color: var(--muted) }
.written { white-space: pre-wrap }
.tag { display: inline-block; margin-top: .25rem; padding: 0 .625rem; border-radius: 1rem; background: var(--soft); color: var(--accent) }`;

export const openingTemplate = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src 'self' file:; media-src 'self' file:">
<title>My diary</title>
<style>${style}</style>
<main>
<h1>My diary</h1>
<p class="muted">{{count}}. Unpack the whole ZIP for the videos to play.</p>
<nav aria-label="Months">{{#months}}<a href="#{{id}}">{{name}}</a> {{/months}}</nav>
`;

export const entryTemplate = `{{#month}}<h2 id="{{id}}">{{name}}</h2>{{/month}}
<article>
<p class="muted">{{date}}{{#time}}, {{time}}{{/time}} · {{mood}}</p>
{{#entry}}
{{#private}}<details><summary>Private</summary>{{/private}}
{{#title}}<h3 dir="auto">{{title}}</h3>{{/title}}
{{#exercise}}<p class="muted">{{exercise}}</p>{{/exercise}}
{{#note}}<p class="written" dir="auto">{{note}}</p>{{/note}}
{{#tags}}<span class="tag">{{.}}</span> {{/tags}}
{{#video}}<video controls preload="none" src="{{video}}"{{#thumbnail}} poster="{{thumbnail}}"{{/thumbnail}}></video>{{/video}}
{{#durationSec}}{{^video}}<p class="muted">This clip’s video could not be included.</p>{{/video}}{{/durationSec}}
{{#private}}</details>{{/private}}
{{/entry}}
</article>
`;

export const closingTemplate = `{{#sections}}
<h2>{{heading}}</h2>
<article>{{#lines}}<p class="written" dir="auto">{{.}}</p>{{/lines}}</article>
{{/sections}}
</main>
</html>
`;
