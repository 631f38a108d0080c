title: بونغال
aliases: [فين بونجال, Ven Pongal]
about: أرز وماش بالسمن وحب الفلفل، يحمل اسم عيد الحصاد عند التاميل.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 40}
picture: porridge cream
steps:
- do: نحمّص الماش على نار هادئة 4 دقائق، ثم نغسله مع الأرز.
  add: [moong-dal 100 g, short-grain-rice 200 g]
  timer: 4
  skill: [toast]
  cue: تفوح رائحته.
- do: نطهوهما في الماء والملح بغطاء موارب على نار هادئة 32 دقيقة ونحرّك أحيانًا.
  add: [water 1.4 l, salt 1.5 tsp]
  timer: 32
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نقلي الكاجو والفلفل الأسود والكمون والزنجبيل وورق الكاري في السمن 3 دقائق، ونخلطها بالأرز.
  add: [cashew 30 g optional, black-peppercorn 1.5 tsp, cumin-seed 1.5 tsp, ginger 15 g (مفروم), curry-leaf 12, ghee 5 tbsp or coconut-oil]
  timer: 3
  skill: [tasha]
  cue: يطقطق الفلفل.
