title: بينغن بهارتا
aliases: [باذنجان مشوي هندي, بهرتة الباذنجان, Baingan Bharta]
about: باذنجان يُشوى على اللهب ثم يُهرس ويُطبخ مع البصل، فيبقى فيه طعم الدخان.
course: side
serves: 4
minutes: {prep: 15, cook: 40}
picture: dip brown
steps:
- do: نثقب الباذنجان ونشويه على اللهب مباشرة 15 دقيقة مع التقليب.
  add: [eggplant 800 g]
  timer: 15
  skill: [char]
  cue: يتفحم قشره ويلين قلبه.
- do: نقشره حين يفتر ونهرسه بالشوكة.
  skill: [mash]
- do: نشوّح البصل والثوم والفلفل الأخضر في زيت الخردل 6 دقائق.
  add: [onion 2 (مفروم), garlic 5, green-chili 2, mustard-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يصير البصل شفافًا.
- do: نضيف الطماطم والفلفل الكشميري والملح ثم الباذنجان، ونقلّب 15 دقيقة وننثر الكزبرة الخضراء.
  add: [tomato 3 (مفرومة), kashmiri-chili 1 tsp, salt 1.25 tsp, cilantro 15 g]
  timer: 15
  cue: يجف الماء ويلمع الخليط.
