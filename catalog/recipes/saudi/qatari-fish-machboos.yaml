title: مجبوس سمك قطري
aliases: [مكبوس سمك, مجبوس كنعد, كبسة سمك, Qatari Fish Machboos]
about: يُحمَّر الكنعد أولًا ثم يُطبخ الأرز في زيته مع اللومي والكزبرة.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
picture: rice-platter orange
steps:
- do: نتبّل السمك بنصف البهارات والملح، ونقليه في الزيت 3 دقائق لكل وجه ونرفعه.
  add: [kingfish 800 g, gulf-spice 1.5 tbsp, turmeric 1 tsp, salt 1 tbsp, vegetable-oil 5 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: يتحمر.
- do: نشوّح البصل والثوم في الزيت نفسه 8 دقائق.
  add: [onion 2 (مفروم), garlic 5]
  timer: 8
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الطماطم واللومي والكزبرة الخضراء وباقي التتبيلة والماء ونغلي 8 دقائق.
  add: [tomato 2 (مفرومة), dried-lime 2, cilantro 0.5, water 850 ml]
  timer: 8
  skill: [simmer]
  cue: تذوب الطماطم.
- do: نضيف الأرز المغسول ونضع السمك فوقه، ونغطي على نار هادئة 20 دقيقة.
  add: [basmati-rice 500 g]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل الأرز.
