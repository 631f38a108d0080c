title: كاليماري محشي على الطريقة الإيطالية
aliases: [حبار محشو بالصلصة, Calamari Ripieni]
about: يُحشى في الجنوب بأذرعه وفتات الخبز، ويُطهى في الطماطم.
course: main
serves: 4
minutes: {prep: 35, cook: 45}
picture: stuffed red oval
steps:
- do: ننظف الحبار ونترك أجسامه سليمة، ونفرم الأذرع.
  add: [squid 900 g]
  skill: [clean-seafood]
- do: نشوّح الأذرع والثوم في زيت الزيتون 4 دقائق، ونخلطها بالبقسماط والقبار والبقدونس وقليل من الماء.
  add: [garlic 2 (مفروم), olive-oil 3 tbsp, breadcrumb 90 g or gluten-free-breadcrumb, caper 1 tbsp, parsley 3 tbsp, water 3 tbsp]
  timer: 4
  skill: [saute]
  cue: تبيضّ الأذرع.
- do: نملأ ثلثي كل جسم ونغلقه بعود أسنان.
  add: [toothpick 8]
  skill: [stuff]
- do: نقلّبه في زيت الزيتون، ونضيف الطماطم والملح ونغطي على نار هادئة 35 دقيقة، ثم ننزع الأعواد.
  add: [olive-oil 2 tbsp, canned-tomato 400 g, salt 0.5 tsp]
  timer: 35
  skill: [simmer]
  cue: تدخله الشوكة بسهولة.
