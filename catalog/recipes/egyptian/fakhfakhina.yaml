title: فخفخينا
aliases: [فخفخينة, كوكتيل فواكه مصري, Fakhfakhina]
about: كأس محلات العصير الكبرى، فاكهة مقطعة تغرق في طبقتين من العصير.
course: drink
serves: 4
minutes: {prep: 18}
equipment: [خلاط]
picture: cold-drink pink
steps:
- do: نخلط الفراولة مع السكر وعصير البرتقال.
  add: [strawberry 300 g, sugar 2 tbsp, orange-juice 0.5 cup]
  skill: [blend]
- do: نقطّع الموز والتفاح ونوزعهما على الكؤوس.
  add: [banana 2, apple 1]
  skill: [chop]
- do: نصب عصير المانجو ثم الفراولة على ظهر ملعقة، وننثر الرمان.
  add: [mango-juice 2 cup (ثقيل), pomegranate 0.5]
  skill: [layer]
