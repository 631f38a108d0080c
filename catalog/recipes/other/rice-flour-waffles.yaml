title: وافل دقيق الأرز
aliases: [وافل بدون غلوتين وبيض, وافل بدون جلوتين, وافل بدون بيض, وافل بدون حليب, Gluten-Free Eggless Rice Flour Waffles]
about: وافل خفيف شديد القرمشة. لا نفتح الجهاز مبكرًا حتى لا ينشطر.
course: breakfast
labels: [kids]
serves: 4
minutes: {prep: 10, cook: 24, wait: 10}
equipment: [جهاز وافل]
picture: pancakes golden square
steps:
- do: نحرّك بذر الكتان في الماء وحليب جوز الهند، ونتركه 10 دقائق ريثما يسخن الجهاز.
  add: [flaxseed 2 tbsp (مطحون), water 150 ml (دافئ), coconut-milk 200 ml]
  wait: 10
- do: نضيف الزيت والسكر والفانيليا، ثم دقيق الأرز والنشا والبيكنج باودر والملح، ونخفق حتى ينعم الخليط.
  add: [vegetable-oil 3 tbsp, sugar 3 tbsp, vanilla 1 tsp, rice-flour 180 g (ناعم), tapioca-starch 70 g or cornstarch, gluten-free-baking-powder 2.5 tsp, salt 0.25 tsp]
  skill: [mix-batter]
- do: ندهن لوحي الجهاز بالزيت قبل كل دفعة، ونغرف ما يغطي المربعات، ونغلقه 6 دقائق.
  add: [vegetable-oil 1 tbsp]
  timer: 6
  cue: ينقطع البخار ويرتفع الغطاء بلا مقاومة.
- do: نصفّ القطع متجاورة على شبك لتبقى مقرمشة، ونقدّمها مع الموز ودبس التمر.
  add: [banana 2 optional (شرائح), date-molasses 3 tbsp optional]
