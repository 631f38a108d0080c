title: قراصة سودانية
aliases: [قراصة, قراصة قمح, Gurrasa]
about: قرص قمح سميك طري من شمال السودان، تُصب عليه الدمعة.
course: bread
serves: 4
minutes: {prep: 10, cook: 24, wait: 45}
picture: pancakes cream
steps:
- do: نخفق الدقيق والخميرة والملح بالماء الدافئ حتى يصير خليطًا ثخينًا.
  add: [whole-wheat-flour 200 g, flour 200 g, yeast 1 tsp, salt 1 tsp, water 520 ml]
  skill: [mix-batter]
- do: نغطيه 45 دقيقة حتى تظهر فقاعاته.
  wait: 45
- do: نمسح مقلاة بالزيت ونبسط فيها مغرفة كبيرة بسمك نصف سنتيمتر، ونخبزها على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil 1 tbsp]
  timer: 3
  skill: [griddle]
  cue: يجف وجهها ويتبقع بالذهبي.
