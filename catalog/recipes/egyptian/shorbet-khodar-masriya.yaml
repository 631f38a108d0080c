title: شوربة خضار مصرية
aliases: [شوربة خضار بالفراخ والكرفس, Egyptian Vegetable Soup]
about: شوربة صافية بلا طماطم، يعطّرها ورق الكرفس البلدي والهيل.
course: soup
labels: [classic, ramadan]
serves: 5
minutes: {prep: 15, cook: 35}
picture: soup yellow
steps:
- do: نشوّح البصل والجزر في الزيت 5 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مكعبات), vegetable-oil 1 tbsp]
  timer: 5
  skill: [saute]
  cue: يصير البصل شفافًا.
- do: نضيف المرق والبطاطس والهيل والملح، ونغليها بهدوء 15 دقيقة.
  add: [chicken-stock 1.5 l, potato 2 (مكعبات), cardamom 3, salt 1.5 tsp]
  timer: 15
  skill: [simmer]
  cue: تبدأ البطاطس تلين.
- do: نضيف الكوسا والبازلاء والكرفس والفلفل الأسود، ونتركها 12 دقيقة.
  add: [zucchini 2 (مكعبات), green-pea 100 g, celery 2 (مفروم بورقه), black-pepper 0.25 tsp]
  timer: 12
  cue: تنضج الخضار كلها.
