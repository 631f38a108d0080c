title: الصلصة الخضراء الإيطالية
aliases: [سالسا فيردي بالبقدونس, Bagnet Verd]
about: صلصة بقدونس حامضة من بيمونتي، ترافق اللحم المسلوق.
course: sauce
serves: 6
minutes: {prep: 15, wait: 30}
picture: sauce green
steps:
- do: ننزع قشرة الخبز ونبلله بالخل ونفتته.
  add: [country-bread 40 g or gluten-free-bread, grape-vinegar 3 tbsp]
  skill: [soak]
- do: نفرم البقدونس والثوم والقبار والأنشوجة فرمًا ناعمًا جدًا.
  add: [parsley 100 g, garlic 1, caper 1 tbsp, anchovy 4 optional]
  skill: [chop]
- do: نخلط الكل بزيت الزيتون والملح، ونترك الصلصة 30 دقيقة قبل تقديمها.
  add: [olive-oil 120 ml, salt 0.25 tsp]
  wait: 30
