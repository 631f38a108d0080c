title: طاجين الشيفلور باللحم
aliases: [طاجين القرنبيط المغربي, Moroccan Cauliflower Tagine]
about: يُحمَّر القرنبيط قبل أن يوضع على اللحم فلا يتفتت في المرق.
course: main
serves: 4
minutes: {prep: 20, cook: 130}
picture: tagine golden
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [stewing-beef 700 g, onion 1 (مفروم), garlic 3, olive-oil 2 tbsp, ground-ginger 1 tsp, turmeric 1 tsp, paprika 1 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 95 دقيقة.
  add: [water 650 ml]
  timer: 95
  skill: [stew]
  cue: يطرى اللحم.
- do: نحمّر القرنبيط في الزيت على نار متوسطة 10 دقائق.
  add: [cauliflower 1 (زهرات), vegetable-oil 4 tbsp]
  timer: 10
  skill: [pan-fry]
  cue: تظهر عليه بقع ذهبية.
- do: نضعه فوق اللحم مع الكمون والليمون المخلل، ونغطيه على نار هادئة 15 دقيقة.
  add: [cumin 1 tsp, preserved-lemon 0.5]
  timer: 15
  cue: تلين سيقانه.
