title: توست الشارع الكوري
aliases: [ساندويتش البيض الكوري, Korean Street Toast]
about: فطور عربات محطات سيول، عجة ملفوف تُرش بالسكر والكاتشب.
course: breakfast
serves: 2
minutes: {prep: 10, cook: 10}
picture: sandwich golden
steps:
- do: نخلط البيض والملفوف والجزر والملح.
  add: [egg 3, cabbage 100 g (خيوط), carrot 0.5 (مبشور), salt 0.25 tsp]
- do: نحمّص التوست في نصف الزبدة دقيقة لكل وجه.
  add: [toast 4 or gluten-free-bread, butter 25 g or vegetable-oil]
  timer: 1
  skill: [toast]
  cue: يصير ذهبيًا.
- do: نطهو الخليط في باقي الزبدة مربعين 3 دقائق لكل وجه.
  timer: 3
  skill: [pan-fry]
  cue: يتماسك قلبه.
- do: نضع العجة بين شرائح التوست مع السكر والكاتشب والجبن.
  add: [sugar 1 tsp, ketchup 2 tbsp, cheese-slices 2 optional]
