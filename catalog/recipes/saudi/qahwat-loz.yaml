title: قهوة اللوز
aliases: [قهوة لوز حجازية, قهوة حلوة باللوز, Hijazi Almond Coffee]
about: لا بن فيها، بل حليب ولوز وهيل، ويشربها أهل مكة أول السنة الهجرية.
course: drink
serves: 4
minutes: {prep: 8, cook: 15}
picture: hot-drink white
steps:
- do: نخفق دقيق الأرز والسكر في الحليب البارد.
  add: [rice-flour 2 tbsp, sugar 3 tbsp, milk 1 l or almond-milk]
  skill: [whisk]
- do: نحركه على نار متوسطة 10 دقائق.
  timer: 10
  skill: [thicken]
  cue: يثخن قليلًا.
- do: نضيف اللوز والهيل ونتركه على نار هادئة 5 دقائق.
  add: [almond 80 g (مقشر ومجروش), ground-cardamom 1 tsp]
  timer: 5
  skill: [simmer]
  cue: تفوح رائحته.
