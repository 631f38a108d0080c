title: روتي جون
aliases: [ساندويتش العجة الماليزي, Roti John]
about: رغيف يُكبس على عجة اللحم وهي سائلة فتلتصق به، ويكثر في أسواق رمضان.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 18}
picture: sandwich golden
steps:
- do: نشوّح اللحم المفروم والبصل والكاري والملح في نصف الزيت 6 دقائق.
  add: [minced-beef 200 g, onion 1 (مفروم ناعمًا), curry-powder 2 tsp, salt 0.5 tsp, vegetable-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: لا أثر للون الوردي.
- do: نخلطه بالبيض، ونصب ربعه في المقلاة بعد دهنها بشيء من باقي الزيت، ونكبس عليه رغيف صامولي مفتوحًا 3 دقائق، ونكرر.
  add: [egg 4, bread-roll 4 or gluten-free-bread]
  timer: 3
  skill: [pan-fry]
  cue: ينعقد البيض ويلتصق بالخبز.
- do: نضيف الخيار والصلصة الحارة والمايونيز ونغلقه.
  add: [cucumber 1 (شرائح رقيقة), hot-sauce 1 tbsp, mayonnaise 2 tbsp optional]
