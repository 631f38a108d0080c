title: جامي
aliases: [چامي, يقط طري, Chami]
about: جبن طري يُستخرج من اللبن بتسخينه، ويُؤكل في الإمارات وعمان بالسمن والتمر.
course: breakfast
serves: 4
minutes: {prep: 5, cook: 30, wait: 20}
picture: dip white
steps:
- do: نسخن اللبن مع الملح على نار هادئة 30 دقيقة دون تحريك.
  add: [buttermilk 2 l, salt 0.75 tsp]
  timer: 30
  skill: [curdle]
  cue: تنفصل الخثرة عن سائل أصفر.
- do: نصفيه في الشاش 20 دقيقة.
  add: [cheesecloth 1]
  wait: 20
  skill: [drain]
- do: نفرده في طبق ونصب السمن، ونقدمه مع التمر.
  add: [ghee 2 tbsp, date 12]
