title: طاجن تورلي
aliases: [تورلي باللحمة, خضار مشكل في الفرن, Egyptian Torly]
about: طاجن يجمع خضار الموسم كلها مع اللحم، واسمه من التركية بمعنى المنوّع.
course: main
serves: 6
minutes: {prep: 25, cook: 115}
equipment: [فرن, طاجن]
picture: tagine red
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [stewing-beef 600 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء الساخن ونغطيه على نار هادئة 50 دقيقة.
  add: [water 2.5 cup]
  timer: 50
  skill: [stew]
  cue: يقارب النضج.
- do: نقطّع البطاطس والجزر والكوسا والفاصوليا الخضراء، ونضعها في الطاجن مع البازلاء والثوم.
  add: [potato 2, carrot 2, zucchini 2, green-bean 150 g, green-pea 150 g, garlic 4]
  skill: [chop]
- do: نضيف اللحم بمرقه والطماطم والملح والبهارات، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 55 دقيقة مغطى، ونكشفه في ربعها الأخير.
  add: [passata 2 cup, salt 2 tsp, mixed-spice 1.5 tsp]
  timer: 55
  skill: [bake]
  cue: يلين الجزر ويتحمر الوجه.
