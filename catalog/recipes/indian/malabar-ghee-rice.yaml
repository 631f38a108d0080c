title: أرز مليباري بالسمن
aliases: [غي رايس, ني شورو, Malabar Ghee Rice]
about: أرز الأعراس والأعياد عند مسلمي شمال كيرلا، تُحمّص حباته في السمن قبل طبخها.
course: side
serves: 4
minutes: {prep: 10, cook: 32, wait: 10}
picture: rice-platter cream
steps:
- do: نحمّر البصل في السمن 10 دقائق، ونضيف الكاجو والزبيب في آخرها، ثم نرفعها كلها.
  add: [onion 2 (شرائح رفيعة), ghee 5 tbsp, cashew 30 g optional, raisin 30 g]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا وينتفخ الزبيب.
- do: نقلّب البهارات الصحيحة والأرز المغسول المصفى في السمن الباقي 4 دقائق.
  add: [cardamom 4, clove 4, cinnamon-stick 1, star-anise 1, basmati-rice 350 g]
  timer: 4
  skill: [toast]
  cue: تلمع الحبات وتتفرق.
- do: نصب الماء المغلي مع الملح وعصير الليمون، ونغطي على أهدأ نار 15 دقيقة.
  add: [water 660 ml, salt 1.25 tsp, lemon-juice 1 tsp]
  timer: 15
  skill: [absorb-rice]
  cue: يتشرب الماء كله.
- do: نريحه 10 دقائق، ثم نقدمه وعليه ما حمّرناه.
  wait: 10
