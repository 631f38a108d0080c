title: مفتقة بيروتية
aliases: [مفتقة, Moufataka]
about: حلوى أربعاء أيوب في بيروت، أرز بالكركم والطحينة يُحرَّك حتى يتفتق زيته.
course: sweet
serves: 10
minutes: {prep: 20, cook: 115, wait: 480}
picture: pudding yellow
steps:
- do: نغسل الأرز وننقعه في الثلاجة 8 ساعات ثم نصفيه.
  add: [short-grain-rice 250 g]
  wait: 480
  skill: [soak]
- do: نطهوه في الماء مع الكركم على نار هادئة 35 دقيقة.
  add: [water 1.1 l, turmeric 1 tbsp]
  timer: 35
  skill: [simmer]
  cue: يتهرّى ويتشرب الماء.
- do: نضيف السكر والطحينة والصنوبر، ونحرّك دون غطاء على نار هادئة 80 دقيقة دون أن نتركه يلتصق.
  add: [sugar 450 g, tahini 280 g, pine-nut 40 g optional]
  timer: 80
  skill: [beat-porridge]
  cue: ينفصل الدهن عند الأطراف.
- do: نمدّها في صحون مسطحة وتؤكل باردة.
