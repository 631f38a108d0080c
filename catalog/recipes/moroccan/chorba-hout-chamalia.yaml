title: شوربة السمك الطنجاوية
aliases: [صوبة الحوت, Tangier Fish Soup]
about: حساء مطاعم الميناء في الشمال، فيه سمك وروبيان وشعيرية رفيعة.
course: soup
serves: 5
minutes: {prep: 20, cook: 36}
picture: soup orange
steps:
- do: نشوّح البصل والثوم والكرفس والجزر في زيت الزيتون 8 دقائق.
  add: [onion 1 (مفروم), garlic 3, celery 1 (مفروم), carrot 1 (مبشور), olive-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: تذبل الخضر.
- do: نضيف الطماطم والبهارات والملح ومرق السمك، ونطهو 20 دقيقة.
  add: [tomato 3 (مبشورة), paprika 1 tsp, cumin 0.5 tsp, saffron pinch, salt 1.25 tsp, fish-stock 1.4 l or water]
  timer: 20
  skill: [simmer]
  cue: يلين الجزر.
- do: نضيف السمك والروبيان وشعيرية الأرز ونطهو 8 دقائق، ثم نضيف البقدونس وعصير الليمون.
  add: [white-fish-fillet 350 g (مكعبات), shrimp 200 g optional (مقشر), rice-vermicelli 40 g, parsley 0.25, lemon-juice 2 tbsp]
  timer: 8
  cue: يبيضّ السمك ويتورد الروبيان.
