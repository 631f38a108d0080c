title: عيش شيلاني
aliases: [شيلاني, عيش أبيض مشخول, Shilani Rice]
about: أرز الخليج الأبيض، يُسلق ويُصفّى ثم يُكمر حتى تتكون في قاعه الحكوكة.
course: side
serves: 4
minutes: {prep: 5, cook: 35, wait: 30}
picture: rice-bowl white
steps:
- do: نغسل الأرز وننقعه 30 دقيقة.
  add: [basmati-rice 400 g]
  wait: 30
  skill: [soak]
- do: نسلقه في ماء مغلي وفير مع الملح والهيل 6 دقائق ونصفيه.
  add: [water, salt 1 tbsp, cardamom 3]
  timer: 6
  skill: [boil, drain]
  cue: تطول الحبة ويبقى قلبها صلبًا.
- do: نعيده إلى القدر فوق الزيت، ونغطيه على نار هادئة 25 دقيقة.
  add: [vegetable-oil 3 tbsp]
  timer: 25
  skill: [dum]
  cue: يتفلفل وتتحمر طبقة القاع.
