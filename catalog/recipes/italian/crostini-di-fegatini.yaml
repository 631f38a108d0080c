title: كروستيني بكبدة الدجاج
aliases: [معجون الكبدة التوسكاني, Crostini Toscani]
about: تُفتتح بها ولائم توسكانا، ويكسر القبار دسم الكبدة فيها.
course: side
serves: 6
minutes: {prep: 15, cook: 25}
picture: topped-bread brown
steps:
- do: نشوّح البصل والمريمية في زيت الزيتون على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم), fresh-sage 4, olive-oil 3 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل.
- do: نضيف الكبدة ونقلّبها، ثم نصب الخل والمرق ونضيف الملح، ونطهو على نار هادئة 15 دقيقة.
  add: [chicken-liver 350 g (منظفة), grape-vinegar 1 tbsp, chicken-stock 120 ml, salt 0.25 tsp]
  timer: 15
  skill: [simmer]
  cue: لا أثر للون الوردي في قلبها.
- do: نهرسها مع القبار والأنشوجة والزبدة، وندهن بها الخبز المحمص.
  add: [caper 1.5 tbsp (مفروم), anchovy 3 optional, butter 25 g or olive-oil, baguette 250 g or gluten-free-bread (شرائح محمصة)]
  skill: [mash]
