title: بولبيتوني رغيف اللحم الإيطالي
aliases: [رول اللحم المفروم بالجبن, Polpettone]
about: معناه كرة اللحم الكبيرة، ويخفي في قلبه السبانخ والجبن.
course: main
serves: 6
minutes: {prep: 25, cook: 65, wait: 10}
equipment: [فرن]
picture: roast brown oval
steps:
- do: نذبّل السبانخ على نار متوسطة 3 دقائق ونعصرها.
  add: [spinach 250 g]
  timer: 3
  cue: تذبل الأوراق.
- do: نخلط اللحم والبيض والبقسماط والحليب وجوزة الطيب والملح، ونبسطه مستطيلًا على ورق زبدة.
  add: [minced-beef 800 g, egg 2, breadcrumb 80 g or gluten-free-breadcrumb, milk 100 ml or water, nutmeg 0.25 tsp, salt 1.5 tsp, baking-paper 1]
- do: نوزع السبانخ والبروفولون، ونلفه برفع الورق دون أن يدخل في اللفة، ونغلق طرفيه وننقله بورقه إلى صينية وندهنه بزيت الزيتون.
  add: [provolone 130 g optional (شرائح), olive-oil 2 tbsp]
  skill: [stuff]
- do: نخبزه في فرن مسخّن مسبقًا على 180 درجة 60 دقيقة.
  timer: 60
  skill: [bake]
  cue: تبلغ حرارة قلبه 74 درجة.
- do: نتركه 10 دقائق قبل تقطيعه.
  wait: 10
