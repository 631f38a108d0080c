title: كوكتيل سعودي
aliases: [شراب التفاح الفوار, سعودي كوكتيل, Saudi Cocktail]
about: إبريق عصير تفاح فوار بشرائح الفاكهة، اشتهر في مطاعم السعودية.
course: drink
serves: 6
minutes: {prep: 10, wait: 30}
picture: cold-drink golden
steps:
- do: نقطع التفاح والبرتقال والليمون شرائح رقيقة.
  add: [apple 1, orange 1, lemon 0.5]
  skill: [chop]
- do: نغمرها مع النعناع بعصير التفاح، ونبرّدها 30 دقيقة.
  add: [mint 0.25, apple-juice 1 l]
  wait: 30
- do: نضيف الماء الفوار والثلج عند التقديم.
  add: [sparkling-water 500 ml, ice 12]
