title: شوربة البطاطس
aliases: [شوربة بطاطس, شوربة بطاطا, حساء البطاطا, شوربة البطاطس بالكريمة, شوربة بتيتة, Potato Soup]
about: شوربة شتوية كريمية فيها قطع طرية. تُهرس باليد لأن الخلاط يجعل البطاطس لزجة.
course: soup
labels: [kids]
serves: 4
minutes: {prep: 15, cook: 32}
picture: soup cream
steps:
- do: نذبّل البصل والكرفس والثوم في الزبدة على نار تحت المتوسطة 7 دقائق.
  add: [onion 1 (مفروم ناعمًا), celery 1 optional (مفروم), garlic 2 (مهروس), butter 30 g or olive-oil 2 tbsp]
  timer: 7
  skill: [saute]
  cue: يطرى البصل ويبقى أبيض.
- do: نضيف البطاطس والمرق والزعتر البري المجفف والملح، ونغليها ثم نتركها نصف مغطاة على نار هادئة 18 دقيقة.
  add: [potato 750 g (مكعبات مقشرة), chicken-stock 750 ml or vegetable-stock, dried-thyme 0.5 tsp, salt 1.25 tsp]
  timer: 18
  skill: [simmer]
  cue: تتفتت المكعبات تحت الشوكة.
- do: نهرس معظم البطاطس في القدر بالهرّاسة، ونترك بعضها قطعًا.
  skill: [mash]
- do: نصب الحليب وكريمة الطبخ ونتبّل بالفلفل الأسود، ونسخّن على نار هادئة 4 دقائق مع التحريك.
  add: [milk 250 ml or oat-milk or rice-milk, cooking-cream 80 ml optional, black-pepper 0.25 tsp]
  timer: 4
  cue: يتصاعد بخارها وتثقل دون أن تفور.
- do: نغرفها وننثر على وجهها جبن الشيدر والبصل الأخضر.
  add: [cheddar 50 g optional (مبشور), green-onion 2 (حلقات)]
