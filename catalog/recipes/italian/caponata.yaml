title: كابوناتا الباذنجان
aliases: [باذنجان صقلي حلو حامض, Caponata]
about: خضار صقلية الحلوة الحامضة، تُقدم بحرارة الغرفة لا ساخنة.
course: side
serves: 6
minutes: {prep: 20, cook: 45, wait: 120}
picture: vegetables purple
steps:
- do: نحمّر الباذنجان في زيت الزيتون على دفعتين على نار متوسطة عالية، 9 دقائق للدفعة، ونرفعه.
  add: [eggplant 900 g (مكعبات), olive-oil 120 ml]
  timer: 9
  skill: [pan-fry]
  cue: يصير ذهبيًا طريًا.
- do: نشوّح البصل والكرفس في زيت الزيتون في المقلاة نفسها 8 دقائق.
  add: [onion 1 (مفروم), celery 3 (مقطع), olive-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يلين الكرفس.
- do: نضيف الطماطم المصفاة والزيتون والقبار والخل والسكر والملح، ونطهو 15 دقيقة.
  add: [passata 300 g, green-olive 100 g (بلا نوى), caper 2 tbsp, grape-vinegar 60 ml, sugar 2 tbsp, salt 0.75 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة وتخف حدة الخل.
- do: نقلّب فيها الباذنجان والريحان، ونبرّدها ساعتين.
  add: [basil 10 g]
  wait: 120
