title: جزر محشي بالتمر الهندي
aliases: [محشي جزر, جزر أحمر محشي, Stuffed Carrots]
about: من محاشي القدس والخليل، يُحفر فيه الجزر الأحمر الغليظ ويُطبخ بالتمر الهندي.
course: main
serves: 5
minutes: {prep: 75, cook: 95, wait: 20}
equipment: [حفارة كوسا]
picture: stuffed purple
steps:
- do: نقشّر الجزر ونسلقه في الماء 8 دقائق ليسهل حفره، ثم نحفره ببطء.
  add: [carrot 1.5 kg (غليظ), water]
  timer: 8
  skill: [blanch, core]
  cue: يلين سطحه قليلًا.
- do: ننقع التمر الهندي في الماء الساخن 20 دقيقة، ثم نمرسه ونصفيه.
  add: [tamarind 150 g, water 1.25 l]
  wait: 20
  skill: [soak]
- do: نخلط الأرز المغسول باللحم والزيت والبهارات والملح، ونحشو الجزر دون كبس.
  add: [short-grain-rice 180 g, minced-lamb 250 g, olive-oil 2 tbsp, allspice 1 tsp, cinnamon 0.5 tsp, salt 1 tsp]
  skill: [stuff]
- do: نرصّه في قدر ونصبّ المنقوع مع الملح، ونطهوه مغطى على نار هادئة 75 دقيقة.
  add: [salt 1 tsp]
  timer: 75
  skill: [simmer]
  cue: يطرى الجزر ولا أثر للون الوردي في الحشوة.
- do: نضيف الثوم والنعناع المجفف ونغليه 5 دقائق.
  add: [garlic 5 (مهروس), dried-mint 2 tsp]
  timer: 5
  cue: تثخن الصلصة قليلًا.
